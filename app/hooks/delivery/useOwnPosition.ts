import type { Point } from '@merchant-delivery/domain/fields';
import { locateDevice } from '../../services/device/locateDevice';
import { useAction, type Action } from '../forms/useAction';

export const useOwnPosition = (onLocated: (point: Point) => void): Action<[]> => useAction(async () => onLocated(await locateDevice()));
