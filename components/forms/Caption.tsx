import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Copy} from '../Copy';

export interface CaptionProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
}

const sheet = StyleSheet.create({field: {gap: 4}});

/** Puts a control between its caption and its error. */
export const Caption = ({
  label,
  error,
  hint,
  children,
}: CaptionProps & {children: ReactNode}) => (
  <View style={sheet.field}>
    <Copy look="caption">{label}</Copy>
    {children}
    {error ? (
      <Copy look="error" role="alert">
        {error}
      </Copy>
    ) : (
      !!hint && <Copy look="caption">{hint}</Copy>
    )}
  </View>
);
