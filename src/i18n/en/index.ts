export { crash } from './crash';
export { errors, fieldErrors } from './errors';
export { tabs } from './tabs';
export { format } from './format';
export { labels } from './labels';
export { ui } from './ui';
