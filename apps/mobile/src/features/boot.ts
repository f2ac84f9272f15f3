// Runs before the router, and also when the system starts the app with no screen.
import { startLanguage } from './language/language.ts';
import { raiseNotifications } from './notices/notifications.ts';

export const languageReady = startLanguage();

raiseNotifications(languageReady);
