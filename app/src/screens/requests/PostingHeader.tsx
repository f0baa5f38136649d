import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PushedHeader } from '../../components/ui/Headers';
import { SlotsBadge } from '../membership/SlotsBadge';

/** Tops a form whose request will take a slot. */
export function PostingHeader({ title }: { title: string }): ReactElement {
  return (
    <PushedHeader title={title}>
      <View style={styles.slots}>
        <SlotsBadge />
      </View>
    </PushedHeader>
  );
}

const styles = StyleSheet.create({
  slots: { marginRight: 8 },
});
