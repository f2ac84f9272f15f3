// Runs before the router, and also when the system starts the app with no screen.
// Expo installs the loader of split bundles, which the Chinese catalog needs at once.
import 'expo';
import { startLanguage } from './language/language.ts';
import { raiseNotifications } from './notices/notifications.ts';

export const languageReady = startLanguage();

raiseNotifications(languageReady);
