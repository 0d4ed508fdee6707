import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

export type GlyphName = IoniconsIconName;

interface GlyphProps {
  name: GlyphName;
  colour: string;
  size?: number;
}

/** Decoration only: the control around it carries the label. */
export const Glyph = ({name, colour, size = 22}: GlyphProps) => (
  <Ionicons name={name} color={colour} size={size} aria-hidden />
);
