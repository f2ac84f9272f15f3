export { TrailScreen as default } from '../../src/features/profile/trail-screen.tsx';
