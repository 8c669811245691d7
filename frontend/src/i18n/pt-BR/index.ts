export { auth } from './auth';
export { common } from './common';
export { farms } from './farms';
export { herd } from './herd';
export { more } from './more';
export { sync } from './sync';
export { weighing } from './weighing';
