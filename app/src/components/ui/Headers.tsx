import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/shape';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';
import { LinkLabel } from './LinkLabel';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** What stands on the right. */
  children?: ReactNode;
}

/** Tops a tab. */
export function RootHeader({ title, children }: Props): ReactElement {
  return (
    <Row style={styles.root}>
      <Text grow role="heading" step="pageTitle" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The mark and the name, in place of a title. */
export function BrandHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useWords();
  return (
    <Row style={styles.root}>
      <BrandMark size={32} />
      <Text grow role="heading" step="section">
        {t('common.appName')}
      </Text>
      {children}
    </Row>
  );
}

/** Tops any other screen, and leads back from it. */
export function PushedHeader({ title, children }: Props): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row style={styles.pushed}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <Text grow role="heading" step="section" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function SectionHead(props: Props & { onSeeAll?(): void }): ReactElement {
  const { t } = useWords();
  return (
    <Row>
      <Text grow role="heading" step="section">
        {props.title}
      </Text>
      {props.children}
      {props.onSeeAll && (
        <Touchable aria-label={`${t('common.seeAll')}: ${props.title}`} onPress={props.onSeeAll}>
          <LinkLabel label={t('common.seeAll')} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  root: { minHeight: 64, paddingHorizontal: GUTTER },
  pushed: {
    minHeight: 56,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
  },
});
