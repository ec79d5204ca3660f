export { buildServer as setup } from '../../../scripts/lib/server-bundle.js';
