import { observer } from 'mobx-react-lite';
import { useWorkspace } from '../hooks/useWorkspace';
import { ReferenceImage } from './ReferenceImage';

/** The picture on a score button. `scale` is a key of `SCALES`; `lobe` needs `lobeCode` and `method`. */
export const ReferenceThumbnail = observer(function ReferenceThumbnail({ style, ...button }) {
  const image = useWorkspace().catalogueStore.getThumbnail(button);
  return <ReferenceImage isCompact image={image} style={style} />;
});
