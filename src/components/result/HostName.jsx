import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

function DomainLabels({ domain, color }) {
  return (
    <View style={styles.labels}>
      {domain.match(/[^.]+\.?|\./g)?.map((label, index) => (
        <AppText color={color} key={index} style={styles.label} variant="monoLarge">
          {label}
        </AppText>
      ))}
    </View>
  );
}

/** Wraps between labels, because "appspo" above "t.com" would read as the site t.com. */
export function HostName({ host, registeredDomain }) {
  const domainIndex = host.lastIndexOf(registeredDomain ?? host);

  return (
    <View accessible style={styles.labels}>
      <DomainLabels color="textTertiary" domain={host.slice(0, domainIndex)} />
      <DomainLabels color="text" domain={host.slice(domainIndex)} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
  labels: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
