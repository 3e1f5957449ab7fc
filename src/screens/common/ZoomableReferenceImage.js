import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { ZoomableView } from '../../components/ZoomableView';
import { useWorkspace } from '../hooks/useWorkspace';
import { ReferenceImage } from './ReferenceImage';

export const ZoomableReferenceImage = observer(function ZoomableReferenceImage({
  image,
  label,
  onSwipe,
  style,
}) {
  if (!useWorkspace().catalogueStore.isDownloaded(image)) {
    return <ReferenceImage image={image} style={style} />;
  }
  return (
    <ZoomableView onSwipe={onSwipe} style={style}>
      <ReferenceImage image={image} label={label} contentFit="contain" style={styles.fill} />
    </ZoomableView>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
