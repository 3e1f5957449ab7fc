import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useReferenceText } from '../../i18n/referenceText';
import { radius, spacing } from '../../styles';
import { ZoomableReferenceImage } from '../common/ZoomableReferenceImage';
import { AnswerButtons } from './AnswerButtons';
import { formatScaleName } from './formatScaleName';

const MINIMUM_IMAGE_SIZE = 160;

/** The largest square that the question and its feedback leave room for. */
function QuestionImage({ image }) {
  const { t } = useTranslation();
  const [sideLength, setSideLength] = useState(MINIMUM_IMAGE_SIZE);
  const measureImageArea = ({ nativeEvent: { layout } }) =>
    setSideLength(Math.min(layout.width, layout.height));
  return (
    <View onLayout={measureImageArea} style={styles.imageArea}>
      <ZoomableReferenceImage
        key={image.id}
        image={image}
        label={t('calibration.pictureLabel')}
        style={[styles.image, { width: sideLength, height: sideLength }]}
      />
    </View>
  );
}

function Feedback({ round, answer: { image, value, trueValue } }) {
  const { t } = useTranslation();
  const { formatTrueValue, getCaption } = useReferenceText(round.method);
  const answer = formatTrueValue(image, round.scale);
  const isCorrect = value === trueValue;
  const title = isCorrect
    ? t('calibration.correct', { answer })
    : t('calibration.incorrect', { answer });
  // A warning banner announces itself.
  useAnnouncement(isCorrect && title);
  return (
    <Banner tone={isCorrect ? 'primary' : 'warning'} title={title} message={getCaption(image)} />
  );
}

export const QuestionStep = observer(function QuestionStep({ store, navigation }) {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const { round } = store;
  const { questions, answers, questionIndex, result } = round;
  const { image } = questions[questionIndex];
  const { lobeCode } = image.trueValues;
  const answer = answers[questionIndex];
  const position = t('calibration.questionPosition', {
    number: questionIndex + 1,
    questionCount: questions.length,
  });

  usePreventRemove(true, () => {
    if (result) store.showNextQuestion();
    else if (answers.length === 0) store.endRound();
    else setIsLeaving(true);
  });

  const header = (
    <>
      <AppBar title={position} subtitle={formatScaleName(t, round)} onBack={navigation.goBack} />
      <View style={styles.progress}>
        <ProgressBar progress={answers.length / questions.length} label={position} />
      </View>
    </>
  );
  const footer = (
    <>
      <AnswerButtons
        round={round}
        answer={answer}
        onAnswer={(value) => store.answerQuestion(value)}
      />
      <Button
        label={result ? t('calibration.showResult') : t('calibration.next')}
        disabled={!answer}
        onPress={() => store.showNextQuestion()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Text role="heading" variant="subheading">
        {t(`calibration.question.${round.scale}`, {
          lobe: lobeCode && t(`domain.lobe.${lobeCode}`),
        })}
      </Text>
      <QuestionImage image={image} />
      <View>{answer && <Feedback round={round} answer={answer} />}</View>
      {isLeaving && (
        <ConfirmDialog
          title={t('calibration.leaveTitle')}
          message={t('calibration.leaveMessage')}
          confirmLabel={t('calibration.leave')}
          cancelLabel={t('calibration.keepGoing')}
          onConfirm={() => store.endRound()}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  imageArea: { flexGrow: 1, minHeight: MINIMUM_IMAGE_SIZE, alignItems: 'center' },
  image: { position: 'absolute', borderRadius: radius.card },
});
