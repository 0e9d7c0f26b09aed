import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import ContentCard from './ContentCard';
import Divider from './Divider';
import { spacing } from '../theme/metrics';

/** A card of rows with dividers between them, under an optional `label`. */
export default function RowGroup({ label, children }) {
  return (
    <>
      {label && (
        <AppText variant="label" color="foregroundTertiary" role="heading" style={styles.label}>
          {label}
        </AppText>
      )}
      <ContentCard variant="list">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
