/** @jsxImportSource hono/jsx/dom */
import { render } from 'hono/jsx/dom';

import { CompanionWindow } from './components/CompanionWindow';
import { language } from './localization';

document.documentElement.lang = language;
render(<CompanionWindow />, document.body);
