/** Only a browser needs a field set apart from the others. */
export { Fragment as FieldIsland } from 'react';
