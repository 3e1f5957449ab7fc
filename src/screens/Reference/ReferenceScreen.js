import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { getOrganScales } from '../../domain/referenceImages';
import { ROUTES } from '../../navigation/routes';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDefaultLungMethod } from '../hooks/useDefaultLungMethod';
import { useWorkspace } from '../hooks/useWorkspace';
import { AboutPicturesRow } from '../common/AboutPicturesRow';
import { NoteSection, ScaleSection } from './CriteriaSections';

const LOOK_ALIKES = {
  lung: ['aspiration', 'atelectasis', 'scaldWater'],
  intestine: ['contraction', 'peyersPatch'],
  heart: ['coronaryFat'],
  liver: ['reflection'],
};

const FURTHER_LUNG_FIELDS = ['scar', 'notAssessable'];

export const ReferenceScreen = observer(function ReferenceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { catalogueStore, platform } = useWorkspace();
  const defaultMethod = useDefaultLungMethod();
  const openHelp = useAsyncAction(() => platform.browser.openUrl(platform.helpUrl));
  const { organ } = route.params;
  const method = route.params.lungMethod ?? defaultMethod;
  const organName = t(`domain.organ.${organ}`);

  function openImage(image, images) {
    const imageIds = [...new Set(images.map(({ id }) => id))];
    navigation.navigate(ROUTES.CatalogueImage, { imageId: image.id, imageIds, lungMethod: method });
  }

  const header = (
    <AppBar
      title={t('criteria.title')}
      subtitle={organ === 'lung' ? `${organName} · ${t(`domain.lungMethod.${method}`)}` : organName}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {!catalogueStore.areThumbnailsReady && (
        <Banner icon="image-sync-outline" message={t('catalogue.emptyTitle')} />
      )}
      {getOrganScales(organ).map((scale) => (
        <ScaleSection key={scale} scale={scale} method={method} onOpenImage={openImage} />
      ))}
      {organ === 'lung' && (
        <NoteSection title={t('criteria.alsoRecord')} noteIds={FURTHER_LUNG_FIELDS} />
      )}
      <NoteSection
        title={t('criteria.lookAlikes')}
        noteIds={LOOK_ALIKES[organ]}
        onOpenImage={openImage}
      />
      <RowGroup>
        <AboutPicturesRow />
        {platform.helpUrl ? (
          <ListRow icon="open-in-new" title={t('criteria.help')} onPress={() => openHelp.run()} />
        ) : null}
      </RowGroup>
      <ErrorBanner message={openHelp.errorMessage} />
    </Screen>
  );
});
