import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import AppText from './AppText';
import ContentCard from './ContentCard';
import Divider from './Divider';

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
