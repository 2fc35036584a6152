import { build } from 'esbuild';
import path from 'node:path';

import { ACCENT_GRADIENT, THEMES, type Theme } from '../../src/theme/tokens';

const WINDOW_DIRECTORY = path.join(__dirname, '../window');

/** File contents by file name. */
export type WindowAssets = Map<string, Uint8Array<ArrayBuffer>>;

function formatThemeRule({ name, colors, backgroundGradient }: Theme): string {
  const variables = {
    ...colors,
    backgroundGradient: backgroundGradient.join(),
    accentGradient: ACCENT_GRADIENT.join(),
  };
  const declarations = Object.entries(variables).map(([token, value]) => `--${token}: ${value};`);
  return `:root { color-scheme: ${name}; ${declarations.join(' ')} }`;
}

/** Bundles the window's page, script, styles, fonts and icon in memory. */
export async function buildWindowAssets(): Promise<WindowAssets> {
  const { outputFiles } = await build({
    absWorkingDir: WINDOW_DIRECTORY,
    entryPoints: ['index.html', 'index.tsx', 'styles/window.css', '../../assets/icon.svg'],
    entryNames: '[name]',
    loader: { '.html': 'copy', '.svg': 'copy', '.ttf': 'file' },
    bundle: true,
    format: 'esm',
    outdir: 'dist',
    write: false,
  });
  const assets: WindowAssets = new Map(
    outputFiles.map((file) => [path.basename(file.path), new Uint8Array(file.contents)]),
  );
  const themeCss = `${formatThemeRule(THEMES.light)} @media (prefers-color-scheme: dark) { ${formatThemeRule(THEMES.dark)} }`;
  return assets.set('theme.css', new TextEncoder().encode(themeCss));
}
