// `npm run seoul` writes this file. See docs/map.md.
export { default as gazetteer } from '../../generated/seoul/gazetteer';
