import { useState } from 'react';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { getScore, LEVEL_TABLES, type ProtocolId } from '../domain/protocol';
import { moveTargetToProtocol, suggestTarget } from '../domain/target';
import { selectPersonalBests } from '../store/selectors/resultSelectors';
import { settingsChanged } from '../store/slices/settingsSlice';

export function useTargetForm(onDone: () => void) {
  const dispatch = useAppDispatch();
  const { protocolId, target: savedTarget } = useAppSelector((state) => state.settings);
  const personalBests = useAppSelector(selectPersonalBests);
  const [target, setTarget] = useState(
    () => savedTarget ?? suggestTarget(protocolId, personalBests[protocolId]),
  );

  return {
    target,
    personalBests,
    canRemove: savedTarget !== null,
    changeShuttles(totalShuttles: number) {
      setTarget({ ...target, ...getScore(LEVEL_TABLES[target.protocolId], totalShuttles) });
    },
    changeProtocol(nextProtocolId: ProtocolId) {
      setTarget(moveTargetToProtocol(target, nextProtocolId));
    },
    saveTarget() {
      dispatch(settingsChanged({ target, protocolId: target.protocolId }));
      onDone();
    },
    removeTarget() {
      dispatch(settingsChanged({ target: null }));
      onDone();
    },
  };
}
