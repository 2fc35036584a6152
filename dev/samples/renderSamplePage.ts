import { CATEGORY_COLORS } from '../../src/theme/categoryStyles';
import type { SampleArticle } from './SampleArticle';
import { SAMPLE_CATEGORIES, type SampleCategoryKey } from './sampleCategories';

const SERIF_FONTS = "Charter, Georgia, 'Noto Serif', serif";
const SANS_SERIF_FONTS = "Inter, 'Helvetica Neue', Arial, sans-serif";

const PUBLICATION_STYLES: Record<SampleCategoryKey, { background: string; headingFonts: string; outline: string }> = {
  science: { background: '#ffffff', headingFonts: SERIF_FONTS, outline: 'q50-36 100 0t100 0t100 0t100 0t100 0t100 0' },
  work: { background: '#fffdf7', headingFonts: SERIF_FONTS, outline: 'h90v-22h70v14h80v-26h90v20h70v-12h200' },
  technology: { background: '#fafafa', headingFonts: SANS_SERIF_FONTS, outline: 'h110l24-24h90l24 24h90l24-24h238' },
  food: {
    background: '#fffaf5',
    headingFonts: SERIF_FONTS,
    outline: 'q75-64 150 0q75-64 150 0q75-64 150 0q75-64 150 0',
  },
  travel: { background: '#fbfdfb', headingFonts: SANS_SERIF_FONTS, outline: 'l90-30 70 34 90-44 80 40 90-28 180 28' },
};

type PageDetails = Pick<SampleArticle, 'language' | 'siteName' | 'title' | 'categoryKey'>;

/** `details` and `mainHtml` are bundled constants and are not escaped. */
export function renderSamplePage(details: PageDetails, mainHtml: string): string {
  const { background, headingFonts } = PUBLICATION_STYLES[details.categoryKey];
  const accentColor = CATEGORY_COLORS[SAMPLE_CATEGORIES[details.categoryKey].colorName].light;
  return `<!doctype html>
<html lang="${details.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${details.title} | ${details.siteName}</title>
<meta property="og:title" content="${details.title}">
<meta property="og:site_name" content="${details.siteName}">
<style>
  body { margin: 0; background: ${background}; color: #1c1917; font: 18px/1.65 ${SERIF_FONTS}; }
  body > header { padding: 14px; border-bottom: 1px solid #e7e5e4; font: 700 21px ${headingFonts}; text-align: center; }
  body > header, .kicker, svg, a { color: ${accentColor}; }
  main, footer { max-width: 640px; margin: 0 auto; padding: 24px 22px; }
  footer { padding-bottom: 120px; border-top: 1px solid #e7e5e4; }
  h1 { margin: 8px 0 12px; font: 700 30px/1.2 ${headingFonts}; letter-spacing: -0.01em; }
  h1:lang(ko) { word-break: keep-all; }
  svg { display: block; margin: 22px 0; }
  .kicker { font: 700 12px ${SANS_SERIF_FONTS}; letter-spacing: 0.12em; text-transform: uppercase; }
  .byline, footer, label { color: #57534e; font: 14px/1.5 ${SANS_SERIF_FONTS}; }
  input, button { box-sizing: border-box; width: 100%; margin: 4px 0 16px; padding: 12px; font-size: 16px; }
  input { border: 1px solid #a8a29e; }
  button { border: 0; background: ${accentColor}; color: white; }
</style>
</head>
<body>
<header>${details.siteName}</header>
<main>${mainHtml}</main>
<footer>© ${details.siteName}</footer>
</body>
</html>`;
}

function renderIllustration(categoryKey: SampleCategoryKey): string {
  const { outline } = PUBLICATION_STYLES[categoryKey];
  const layers = [0, 1, 2, 3].map(
    (index) => `<path opacity="0.34" d="M${-55 * index} ${78 + 24 * index}${outline}V180H-200z"/>`,
  );
  return `<svg viewBox="0 0 400 180" fill="currentColor" aria-hidden="true">
<rect width="400" height="180" opacity="0.1"/><circle cx="318" cy="42" r="20" fill="#fbbf24"/>${layers.join('')}</svg>`;
}

/** The link to `nextArticle` gives the in-app browser a history to move through. */
export function renderArticlePage(article: SampleArticle, nextArticle: SampleArticle): string {
  return renderSamplePage(
    article,
    `<article>
<header>
<div class="kicker">${SAMPLE_CATEGORIES[article.categoryKey].names[article.language]}</div>
<h1>${article.title}</h1>
<div class="byline">${article.byline}</div>
</header>
${renderIllustration(article.categoryKey)}
${article.paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('\n')}
</article>
<nav><a rel="next" href="${nextArticle.url}">${nextArticle.title} →</a></nav>`,
  );
}
