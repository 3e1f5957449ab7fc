import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEART_FINDINGS, HEART_SEVERITIES } from '../../../domain/organs';
import { NoteSheet } from '../NoteSheet';
import { useScoring } from '../ScoringContext';
import { ActionTile } from './ActionTile';
import { FindingRow } from './FindingRow';
import { OrganPanel } from './OrganPanel';
import { ScaleGroup, ScaleRow } from './ScaleGroup';
import { ScoreButton } from './ScoreButton';
import { useHeightClass } from './useHeightClass';
import { useScaleNote } from './useScaleNote';

const THUMBNAIL_HEIGHTS = { compact: 44, regular: 96, tall: 200 };

const OtherNoteAction = observer(function OtherNoteAction() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const otherNote = editor.getScore('heart')?.otherNote ?? null;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionTile
        isCompact
        icon="pencil-outline"
        label={t('scoring.describe')}
        isActive={otherNote !== null}
        disabled={editor.isLocked && otherNote === null}
        onPress={() => setIsOpen(true)}
        style={styles.describeTile}
      />
      {isOpen && (
        <NoteSheet
          title={t('scoring.otherHeartFinding')}
          initialText={otherNote}
          isLocked={editor.isLocked}
          onChangeText={editor.setHeartNote}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

export const HeartPanel = observer(function HeartPanel() {
  const { t } = useTranslation();
  const { editor } = useScoring();
  const score = editor.getScore('heart');
  const heightClass = useHeightClass();
  const hasFinding = score?.severity > 0;
  const severityTitle = t('scoring.severity');
  return (
    <OrganPanel organ="heart">
      <ScaleGroup
        role="group"
        title={t('scoring.findings')}
        note={useScaleNote(t('scoring.findingsNote'))}
      >
        {HEART_FINDINGS.map((finding) => (
          <ScaleRow key={finding}>
            <View style={styles.finding}>
              <FindingRow
                organ="heart"
                finding={finding}
                isChecked={Boolean(score?.[finding])}
                disabled={editor.isLocked}
              />
            </View>
            {finding === 'other' && <OtherNoteAction />}
          </ScaleRow>
        ))}
      </ScaleGroup>
      <ScaleGroup title={severityTitle} note={hasFinding ? undefined : t('scoring.severityNote')}>
        <ScaleRow>
          {HEART_SEVERITIES.map((severity) => (
            <ScoreButton
              key={severity}
              scale="heartSeverity"
              value={severity}
              groupName={severityTitle}
              label={String(severity)}
              caption={t(`domain.heartSeverity.${severity}`)}
              thumbnailHeight={THUMBNAIL_HEIGHTS[heightClass]}
              isSelected={score?.severity === severity}
              disabled={editor.isLocked || (severity > 0 && !hasFinding)}
              onSelect={editor.setHeartSeverity}
            />
          ))}
        </ScaleRow>
      </ScaleGroup>
    </OrganPanel>
  );
});

const styles = StyleSheet.create({
  finding: { flex: 1 },
  describeTile: { width: 78, height: 'auto' },
});
