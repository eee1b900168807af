export * from './storyStats';
