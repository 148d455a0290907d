import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { buildTemplateMission, listAvailableTemplates } from '../../domain/missions/templates.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionIcon } from './MissionIcon.js';
import { TemplateSheet } from './TemplateSheet.js';

function TemplateCard({ template, onSelect }) {
  const { t } = useTranslation('missions');
  const { formatGoal } = useMissionLabels();
  const mission = buildTemplateMission(template, useToday());

  return (
    <Card onPress={() => onSelect(mission)} style={styles.card}>
      <MissionIcon mission={mission} size={40} />
      <View>
        <Text variant="itemTitle">{formatGoal(mission)}</Text>
        <Text variant="caption" color="muted">
          {t(`units.${template.unit}`)}
        </Text>
      </View>
    </Card>
  );
}

/** The built-in missions that none of `missions` already uses. */
export function TemplateCarousel({ missions, onStarted }) {
  const { t } = useTranslation('missions');
  const templates = listAvailableTemplates(missions, useToday());
  const [previewedMission, setPreviewedMission] = useState(null);

  if (templates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('sections.templates')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {templates.map((template) => (
          <TemplateCard key={template.id} template={template} onSelect={setPreviewedMission} />
        ))}
      </ScrollView>
      {previewedMission && (
        <TemplateSheet
          mission={previewedMission}
          onStarted={onStarted}
          onClose={() => setPreviewedMission(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins and equal padding keep the ScrollView from clipping the cards' shadows.
  carousel: { flexGrow: 0, marginHorizontal: -SPACING.page, marginBottom: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg },
  card: { minWidth: 136, gap: SPACING.md },
});
