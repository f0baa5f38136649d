import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EntryForm } from '../../hooks/useEntryForm';
import { colors } from '../../theme/colors';
import { GUTTER, radius, shadows } from '../../theme/shape';
import { ActionBar } from '../ui/ActionBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

// The action bar rides on the keyboard, and a field's error goes under the field.
const ROOM_UNDER_CARET = 140;
const ROOM_FOR_SECTION_TITLE = 76;

interface Props<Values extends FieldValues> {
  form: EntryForm<Values>;
  children: ReactNode;
  /** The action bar's content: a `SubmitButton`, and whatever goes with it. */
  footer: ReactNode;
}

/** The body of a screen that is a form. It clears the keyboard and scrolls to the first error. */
export function Form<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { refusedFields, anchors } = props.form;
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const page = content.current;
    const fields = refusedFields.flatMap((name) => anchors.get(name) ?? []);
    if (!page || fields.length === 0) return;
    void Promise.all(fields.map((field) => topOf(field, page))).then((tops) =>
      scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_FOR_SECTION_TITLE) }),
    );
  }, [refusedFields, anchors]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          {props.children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ActionBar>{props.footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

function topOf(field: View, page: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(page, (_left, top) => resolve(top)));
}

/** One topic of a form. */
export function FormSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={16} style={styles.section}>
      <Text role="heading" step="subhead">
        {props.title}
      </Text>
      {props.children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16, paddingBottom: 32 },
  section: {
    padding: GUTTER,
    borderRadius: radius.section,
    backgroundColor: colors.card,
    boxShadow: shadows.section,
  },
});
