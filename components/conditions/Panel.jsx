import { StyleSheet } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import SplitLine from './SplitLine';

/** A titled card. `status` says when its data is from, or why it has none. */
export default function Panel({ title, status, isStatusWarning = false, style, children }) {
  return (
    <Card testID={`${title} panel`} style={style}>
      <SplitLine>
        <AppText variant="strong" role="heading" style={styles.text}>
          {title}
        </AppText>
        {status ? (
          <AppText
            variant="caption"
            color={isStatusWarning ? 'warning' : 'textMuted'}
            style={styles.text}
          >
            {status}
          </AppText>
        ) : null}
      </SplitLine>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
