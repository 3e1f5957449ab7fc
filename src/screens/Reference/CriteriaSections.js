import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SCALES } from '../../domain/referenceImages';
import { getTopic } from '../../domain/referenceTopics';
import { useReferenceText } from '../../i18n/referenceText';
import { spacing } from '../../styles';
import { useWorkspace } from '../hooks/useWorkspace';
import { ReferenceImageRow } from '../common/ReferenceImageRow';

const EXAMPLE_LOBE_CODE = 'middleRight';

/** A row for each score button of `scale`, with its picture and criterion. */
export const ScaleSection = observer(function ScaleSection({ scale, method, onOpenImage }) {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();
  const { formatValue, formatCriterion } = useReferenceText(method);
  const values = SCALES[scale].listValues(method);
  const images = values.map((value) =>
    catalogueStore.getThumbnail({ scale, value, method, lobeCode: EXAMPLE_LOBE_CODE }),
  );
  return (
    <Section title={t(`criteria.scale.${scale}`)} style={styles.section}>
      <Text variant="bodySmall" color="textSecondary">
        {t(`criteria.introduction.${scale}`)}
      </Text>
      <RowGroup>
        {values.map((value, index) => (
          <ReferenceImageRow
            key={value}
            image={images[index]}
            title={formatValue(scale, value)}
            text={formatCriterion(scale, value)}
            onPress={() => onOpenImage(images[index], images.filter(Boolean))}
          />
        ))}
      </RowGroup>
    </Section>
  );
});

/** Rows of text. A note that is also a topic of the catalogue shows that topic's pictures. */
export const NoteSection = observer(function NoteSection({ title, noteIds, onOpenImage }) {
  const { t } = useTranslation();
  const { catalogueStore } = useWorkspace();

  function renderNote(noteId) {
    const images = catalogueStore.images.filter((image) => getTopic(image).id === noteId);
    const noteTitle = t(`criteria.note.${noteId}.title`);
    const text = t(`criteria.note.${noteId}.text`);
    return images.length === 0 ? (
      <ListRow key={noteId} title={noteTitle} subtitle={text} />
    ) : (
      <ReferenceImageRow
        key={noteId}
        image={images[0]}
        title={noteTitle}
        text={text}
        onPress={() => onOpenImage(images[0], images)}
      />
    );
  }

  return (
    <Section title={title} style={styles.section}>
      <RowGroup>{noteIds.map(renderNote)}</RowGroup>
    </Section>
  );
});

const styles = StyleSheet.create({
  section: { marginBottom: spacing.sm },
});
