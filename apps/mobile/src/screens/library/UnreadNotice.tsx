import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { countOf } from '../../support/display';
import { LIVE, useRead } from '../shared/reads';

/** After an update, a rebuild or a restore, search finds a page's text only once it has been read. */
export function UnreadNotice(): ReactElement | null {
  const count = useRead([LIVE, 'unread'], async (archive) => archive.unread.size).data;
  if (!count) return null;
  return (
    <AppText kind="detail" colour="muted" style={styles.line} testID="unread-count">
      Search has yet to read the text of {countOf(count, 'capture')}.
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { marginBottom: 10 } });
