import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from '../../db/model';
import type { QueuedShare } from '../../store/shareQueueStore';

export type TabParamList = {
  Home: undefined;
  Library: { shouldFocusSearch?: boolean } | undefined;
  Categories: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ArticleDetail: { articleId: string };
  Browser: { articleId: string; url: string };
  SavedText: { articleId: string };
  Pairing: undefined;
  AddLink: undefined;
  SaveShare: { share: QueuedShare };
  PickCategory: { articleId: string };
  AddTag: { articleId: string };
  PickTags: undefined;
  /** The article with `articleId` moves into the new category. */
  AddCategory: { articleId?: string };
  EditCategory: { categoryId: string };
  DeleteCategory: { category: Category };
  PickReminderTime: { time: string };
  Export: undefined;
  Import: undefined;
  PairDesktop: undefined;
  UnpairDesktop: { desktopName: string };
};

export type StackRouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
export type TabRouteProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParamList {}
  }
}
