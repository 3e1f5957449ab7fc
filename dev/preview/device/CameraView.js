import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import heartUrl from '../../../assets/organs/heart.jpg';
import intestineUrl from '../../../assets/organs/intestine.jpg';
import liverUrl from '../../../assets/organs/liver.jpg';
import lungUrl from '../../../assets/organs/lung.jpg';
import { CACHE_DIRECTORY } from '../../standIns/fileSystem';

const SUBJECT_URLS = [lungUrl, intestineUrl, heartUrl, liverUrl];
const PHOTO_SIZE = 1080;

async function encodeJpeg(imageElement) {
  await imageElement.decode();
  const canvas = new OffscreenCanvas(PHOTO_SIZE, PHOTO_SIZE);
  const context = canvas.getContext('2d');
  context.filter = imageElement.style.filter;
  context.drawImage(imageElement, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Stand-in for the camera. It shows an organ illustration, and a click shows the next one. */
export function createCameraView(fileSystem) {
  return function CameraView({ ref, style, isFlashOn }) {
    const imageRef = useRef(null);
    const [subjectIndex, setSubjectIndex] = useState(0);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.jpg`;
        fileSystem.writeFile(path, await encodeJpeg(imageRef.current));
        return path;
      },
    }));

    return (
      <View style={style}>
        <img
          ref={imageRef}
          className="viewfinder"
          alt=""
          src={SUBJECT_URLS[subjectIndex]}
          style={{ filter: `brightness(${isFlashOn ? 1.15 : 1})` }}
          onClick={() => setSubjectIndex((subjectIndex + 1) % SUBJECT_URLS.length)}
        />
      </View>
    );
  };
}
