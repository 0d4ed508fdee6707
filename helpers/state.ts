import {useDispatch, useSelector} from 'react-redux';
import type {ToolkitState, ToolkitStore} from '../store/createStore';

export const useStored = useSelector.withTypes<ToolkitState>();
export const useSend = useDispatch.withTypes<ToolkitStore['dispatch']>();
