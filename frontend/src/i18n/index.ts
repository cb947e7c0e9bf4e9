import { createInstance } from 'i18next';
import { en } from './en';

export const i18n = createInstance();

// React escapes what it renders. Users' text is a variable, and variables are never read as templates.
void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});
