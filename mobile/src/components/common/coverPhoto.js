import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A photo that fills its parent, which carries the label. */
export const CoverPhoto = ({ uri, ...rest }) => (
  <Image
    // A link's signature changes every day, and the picture does not.
    source={{ uri, cacheKey: uri?.split('?')[0] }}
    accessibilityLabel=""
    draggable={false}
    style={StyleSheet.absoluteFill}
    {...rest}
  />
);
