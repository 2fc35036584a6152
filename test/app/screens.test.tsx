import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { SEAGRASS_ARTICLE } from '../../dev/samples/articles/englishArticles';
import { enableNativeStyles } from '../helpers/app/enableNativeStyles';
import { launchAppWithArticle } from '../helpers/app/storedArticles';
import { openArticle, pressControl } from '../helpers/app/userActions';

enableNativeStyles();

/** The controls to press, as role and name, to reach each screen from Home. */
const DETAIL = [['link', SEAGRASS_ARTICLE.title]];
const SETTINGS = [['tab', 'Settings']];
const PAIRING = [...SETTINGS, ['button', 'Desktop summaries']];

const SCREENS = [
  ['Home', [], 'What do you read about?'],
  ['Add link', [['button', 'Add link']], 'Paste'],
  ['Article Detail', DETAIL, 'Made on this device'],
  ['the category picker', [...DETAIL, ['button', 'Category: Uncategorized']], 'New category'],
  ['tag entry', [...DETAIL, ['button', 'Add tag']], 'Add'],
  ['the browser', [...DETAIL, ['button', 'Open full text'], ['button', 'Reload']], 'tidalreview.example'],
  [
    'Library',
    [
      ['tab', 'Library'],
      ['checkbox', 'Unread only'],
    ],
    'All tags',
  ],
  [
    'the tag picker',
    [
      ['tab', 'Library'],
      ['button', 'All tags'],
    ],
    'oceans',
  ],
  ['Categories', [['tab', 'Categories']], 'Suggested'],
  [
    'the category form',
    [
      ['tab', 'Categories'],
      ['button', 'New category'],
    ],
    'Color',
  ],
  ['Settings', [...SETTINGS, ['switch', 'Daily reminder']], 'Time'],
  ['Export', [...SETTINGS, ['button', 'Export JSON']], 'Your backup is ready'],
  ['Pairing', PAIRING, 'How to pair'],
  ['the scanner', [...PAIRING, ['button', 'Scan QR']], 'Point at the code on your Mac'],
];

function findVisibleHostElements(matchesProps) {
  return screen.root.findAll(
    (element) => typeof element.type === 'string' && matchesProps(element.props) && !isHiddenFromAccessibility(element),
  );
}

describe.each(SCREENS)('%s', (_name, controls, expectedText) => {
  beforeEach(async () => {
    await launchAppWithArticle();
    for (const [role, name] of controls) await pressControl(role, name);
    await screen.findByText(expectedText);
  });

  it('gives every pressable a role and a name', () => {
    const pressables = findVisibleHostElements((props) => props.onClick && props.accessible && !props.onChangeText);

    const namedControls = screen.getAllByRole(/button|link|tab|radio|checkbox|switch/, { name: /\w/ });

    expect(namedControls).toHaveLength(pressables.length);
  });
});

it('resolves a colour class to the theme token', async () => {
  await launchAppWithArticle();

  await openArticle(SEAGRASS_ARTICLE.title);

  expect(await screen.findByRole('button', { name: 'Open full text' })).toHaveStyle({ backgroundColor: '#7c3aed' });
});

it('resolves a text variant to its font, size and line height', async () => {
  await launchAppWithArticle();

  expect(screen.getByText(SEAGRASS_ARTICLE.title)).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 17,
    lineHeight: 23,
  });
});

it('merges inline styles with classes', async () => {
  await launchAppWithArticle();

  const [tabBar] = findVisibleHostElements((props) => props.role === 'tablist');

  expect(tabBar).toHaveStyle({ boxShadow: '0 4px 14px #312e811f', borderColor: '#0f172a14' });
});
