import { acceptanceChecks } from '../acceptance/checks.ts';
import { freshScene } from './harness/scene.ts';

const scene = freshScene();

for (const [name, check] of Object.entries(acceptanceChecks)) test(name, () => check(scene));
