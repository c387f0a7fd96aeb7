import { z } from 'zod';
import { endpoint } from './define';
import { idParams, signedUrl, text } from './fields';

const AUDIO_TYPES = ['audio/wav', 'audio/mpeg'] as const;

export const recordingsEndpoints = {
  uploadRecording: endpoint({
    method: 'PUT',
    path: '/switch/calls/:callId/recording',
    summary: "Store a call's recording, before or after its end. A repeat replaces it",
    access: 'switch',
    params: z.object({ callId: text(200) }),
    upload: AUDIO_TYPES,
  }),
  getRecording: endpoint({
    method: 'GET',
    path: '/calls/:id/recording',
    summary: 'A short-lived link to the recording of a call that the workspace answered',
    access: 'recordings.read',
    params: idParams,
    output: signedUrl,
  }),
  getAdminRecording: endpoint({
    method: 'GET',
    path: '/admin/calls/:id/recording',
    summary: "A short-lived link to any call's recording",
    access: 'admin',
    params: idParams,
    output: signedUrl,
  }),
  downloadRecording: endpoint({
    method: 'GET',
    path: '/files/recordings/:key',
    summary: 'The audio behind a recording link. Honours Range',
    access: 'signedUrl',
    params: z.object({ key: z.string().regex(/^[\w-]+\.(wav|mp3)$/) }),
    download: AUDIO_TYPES,
  }),
};
