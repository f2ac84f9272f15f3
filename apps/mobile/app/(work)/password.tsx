export { PasswordScreen as default } from '../../src/features/profile/password-screen.tsx';
