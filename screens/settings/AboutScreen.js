import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import appIcon from '../../assets/icon.png';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Header } from '../../components/layout/Header.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { RADII, SPACING } from '../../constants/theme.js';

const PRIVACY_ICONS = { records: 'lock-closed', location: 'location', crashReports: 'bug' };
const CREDIT_ICONS = {
  boundaries: 'map',
  michelin: 'restaurant',
  aliases: 'search',
  design: 'text',
};

function TopicSection({ name, topicIcons }) {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t(`about.${name}.title`)} />
      <Card style={styles.topics}>
        {Object.entries(topicIcons).map(([topic, icon]) => (
          <IconRow
            key={topic}
            icon={icon}
            title={t(`about.${name}.${topic}.title`)}
            subtitle={t(`about.${name}.${topic}.text`)}
            style={styles.topic}
          />
        ))}
      </Card>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('about.title')} exit="back" />}>
      {/* Nothing inside takes focus, so a hardware keyboard scrolls the page itself. */}
      <ScrollContent tabIndex={0}>
        <Card style={styles.identity}>
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
          <Text variant="title">{t('common:appName')}</Text>
          <Text color="muted" isCentered>
            {t('about.origin')}
          </Text>
          <Text variant="caption" color="muted">
            {t('about.version', { version: Constants.expoConfig.version })}
          </Text>
        </Card>
        <TopicSection name="privacy" topicIcons={PRIVACY_ICONS} />
        <TopicSection name="credits" topicIcons={CREDIT_ICONS} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  appIcon: { width: 76, height: 76, marginBottom: SPACING.sm, borderRadius: RADII.card },
  topics: { gap: SPACING.lg },
  topic: { alignItems: 'flex-start', paddingVertical: 0 },
});
