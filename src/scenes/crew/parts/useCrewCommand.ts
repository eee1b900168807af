import {showNotice} from 'data/redux/notice/slice';
import {CrewError} from 'features/crewProtocol';
import {useCommand} from 'hooks/useCommand';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n';

/** `useCommand`, with a notice that names the cause when the crew server refuses or cannot be reached. */
export function useCrewCommand(): ReturnType<typeof useCommand> {
  const dispatch = useAppDispatch();
  const {isRunning, runCommand} = useCommand();
  return {
    isRunning,
    runCommand: (work, failureKey) =>
      runCommand(async () => {
        try {
          await work();
        } catch (error) {
          if (!(error instanceof CrewError)) {
            throw error;
          }
          const text = translate(`crews.errors.${error.code}`);
          dispatch(showNotice({text, tone: 'error'}));
        }
      }, failureKey),
  };
}
