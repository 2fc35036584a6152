import { en } from '../../src/i18n/translations/en';
import { ja } from '../../src/i18n/translations/ja';
import { ko } from '../../src/i18n/translations/ko';
import { zhHans } from '../../src/i18n/translations/zhHans';
import { zhHant } from '../../src/i18n/translations/zhHant';
import { getButton, openTab, pressButton, sendShare } from '../actions/userActions';
import { expect, test } from '../support/fixtures';
import { PHONE_INSETS, saveScreenshots } from './captureState';
import { BREAD_LINK } from './sampleLinks';

const PHONE = { viewport: { width: 390, height: 844 }, insets: PHONE_INSETS, language: 'en', messages: en };

const LAYOUTS = {
  ja: { ...PHONE, language: 'ja', messages: ja },
  'zh-Hans': { ...PHONE, language: 'zh-CN', messages: zhHans },
  'zh-Hant': { ...PHONE, language: 'zh-TW', messages: zhHant },
  ko: { ...PHONE, language: 'ko', messages: ko },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  tablet: { ...PHONE, viewport: { width: 820, height: 1180 }, insets: { top: 24, right: 0, bottom: 20, left: 0 } },
};

/** Each function opens a screen and returns the name of a button on it. */
const SCREENS = {
  home: async (page, messages) => messages.library.search,
  async detail(page, messages) {
    await page.getByRole('link').first().click();
    return messages.article.openFullText;
  },
  async share(page, messages) {
    await sendShare(page, BREAD_LINK.url);
    return messages.common.save;
  },
  async library(page, messages) {
    await openTab(page, messages.tabs.library);
    return messages.tags.all;
  },
  async categories(page, messages) {
    await openTab(page, messages.tabs.categories);
    return messages.categories.uncategorized;
  },
  async settings(page, messages) {
    await openTab(page, messages.tabs.settings);
    await page.getByRole('switch').click();
    return messages.export.title;
  },
  async pairing(page, messages) {
    await openTab(page, messages.tabs.settings);
    await pressButton(page, messages.pairing.title);
    return messages.pairing.scan;
  },
};

for (const [layoutName, { viewport, insets, language, messages }] of Object.entries(LAYOUTS)) {
  for (const [screenName, openScreen] of Object.entries(SCREENS)) {
    test(`layout-${layoutName}-${screenName}`, async ({ page, openApp }) => {
      await page.setViewportSize(viewport);
      await openApp({ storage: 'memory', insets, language });
      await page.evaluate(() => moonmarkDev.loadSampleLibrary());

      const buttonName = await openScreen(page, messages);

      await expect(getButton(page, buttonName)).toBeVisible();
      await saveScreenshots(page, `${layoutName}/${screenName}`);
    });
  }
}
