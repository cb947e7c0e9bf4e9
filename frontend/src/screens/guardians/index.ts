export { GuardianHomeScreen } from './GuardianHomeScreen';
export { GuardiansScreen } from './GuardiansScreen';
