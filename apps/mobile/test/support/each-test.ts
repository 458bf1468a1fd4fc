import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { useConnection } from '@/lib/connection';
import { usePrompts } from '@/lib/prompts';
import { forgetMemory } from './app';
import { resetPhone } from './phone';

configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive whenever they like, so this one warning cannot be heeded.
const logError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || logError(...parts);

afterEach(async () => {
  forgetMemory();
  usePrompts.setState(usePrompts.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  await AsyncStorage.clear();
  resetPhone();
});
