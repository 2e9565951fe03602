import { useCallback } from 'react';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { readSetting, type Setting, updateSetting } from './settings';

interface SettingState<Value> {
  /** The default until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  updateValue: (computeValue: (current: Value) => Value) => void;
}

export function useSetting<Value>(setting: Setting<Value>): SettingState<Value> {
  const { database, feedback } = useRuntime();
  const { data = setting.defaultValue, isPending } = useLocalQuery({
    queryKey: ['setting', setting.key],
    tableNames: ['settings'],
    read: (executor) => readSetting(executor, setting),
  });
  const updateValue = useCallback(
    (computeValue: (current: Value) => Value) =>
      void updateSetting(database, setting, computeValue).catch(feedback.showError),
    [database, feedback, setting],
  );
  return { value: data, isLoaded: !isPending, updateValue };
}
