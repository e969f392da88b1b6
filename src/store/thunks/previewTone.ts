import type { CueType } from '../../domain/schedule';
import type { AppThunk } from '../types';

export type TonePreviewOutcome = 'played' | 'volumeMuted' | 'failed';

export function previewTone(cueType: CueType): AppThunk<Promise<TonePreviewOutcome>> {
  return async (_dispatch, _getState, { services, runController }) => {
    try {
      const volume = await services.mediaVolume.getVolume();
      await runController.previewTone(cueType);
      return volume === 0 ? 'volumeMuted' : 'played';
    } catch (error) {
      services.logger.logError(`Previewing tone ${cueType} failed`, error);
      return 'failed';
    }
  };
}
