import type { ImageSize } from '@naranhi/domain/uploads/upload';
import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { runtime } from '../../config/runtime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSessionStore } from '../../stores/session.store';
import { colors } from '../../theme/colors';
import { Icon } from '../ui/Icon';

interface Props {
  /** An upload's `url`. */
  url: string;
  size: ImageSize;
  /** For a screen reader. Leave it out inside a control that has its own label. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Keeps it off the phone's disk, as a licence must be. */
  isConfidential?: boolean;
  style: StyleProp<ViewStyle>;
}

/** An uploaded image, fetched with the session's token. */
export function Photo(props: Props): ReactElement {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const isOnline = useIsOnline();
  const accessToken = useSessionStore(({ session }) => session?.tokens.accessToken);
  const uri = `${runtime().apiUrl}${props.url}?size=${props.size}`;
  const source = useMemo(
    // Without a key of its own, the cache would miss after every new token.
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${accessToken}` } }),
    [uri, accessToken],
  );

  return (
    <View aria-hidden={props.label === undefined} style={[styles.frame, props.style]}>
      {state !== 'shown' && (
        <Icon
          name={state === 'failed' ? 'image-off-outline' : 'image-outline'}
          size={28}
          color="outline"
        />
      )}
      {/* One that failed offline is mounted again, and so tried again, once the phone is back. */}
      {(isOnline || state !== 'failed') && (
        <Image
          source={source}
          accessible={props.label !== undefined}
          accessibilityLabel={props.label}
          contentFit={props.fit ?? 'cover'}
          cachePolicy={props.isConfidential ? 'memory' : 'memory-disk'}
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
});
