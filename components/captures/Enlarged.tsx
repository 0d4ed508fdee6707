import type {ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {footageField} from '../../core/captures/footage';
import {centreIn, scaleSize} from '../../core/optics/framing';
import type {Footage} from '../../typings/capture';
import type {Size} from '../../typings/geometry';

interface EnlargedProps {
  footage: Footage;
  picture: Size;
  /** Points across a field of 1. */
  scale: number;
  children: (size: Size) => ReactNode;
}

const sheet = StyleSheet.create({
  footage: {position: 'absolute', pointerEvents: 'none'},
});

/** Footage centred in a picture at true scale. It is laid out pixel for pixel, since a phone decodes to the laid-out size. */
export const Enlarged = ({
  footage,
  picture,
  scale,
  children,
}: EnlargedProps) => {
  const size = scaleSize(footage, 1 / PixelRatio.get());
  const {x, y} = centreIn(size, picture);
  const enlargement = (scale * footageField(footage).width) / size.width;
  return (
    <View
      style={[
        sheet.footage,
        size,
        {left: x, top: y, transform: [{scale: enlargement}]},
      ]}>
      {children(size)}
    </View>
  );
};
