import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A photo that fills its parent, which carries the label. */
export const CoverPhoto = ({ uri, ...rest }) => (
  <Image
    source={{ uri }}
    accessibilityLabel=""
    draggable={false}
    style={StyleSheet.absoluteFill}
    {...rest}
  />
);
