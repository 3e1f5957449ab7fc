import { observer } from 'mobx-react-lite';
import { useWorkspace } from '../hooks/useWorkspace';
import { ReferenceImage } from './ReferenceImage';

/** A crop to a wide button would cut off lesions and change their share; stretching keeps both. */
const STRETCHED_SCALES = ['lobe', 'pleurisy'];

/** The picture on a score button. `scale` is a key of `SCALES`; `lobe` needs `lobeCode` and `method`. */
export const ReferenceThumbnail = observer(function ReferenceThumbnail({ style, ...button }) {
  const image = useWorkspace().catalogueStore.getThumbnail(button);
  const contentFit = STRETCHED_SCALES.includes(button.scale) ? 'fill' : 'cover';
  return <ReferenceImage isCompact image={image} contentFit={contentFit} style={style} />;
});
