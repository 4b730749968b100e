export {
  colors,
  toneColors,
  toneTints,
  type TintedTone,
  type Tone,
} from './colors';
export { layout, radii, spacing } from './metrics';
export { fonts, textStyles, type TextVariant } from './typography';
