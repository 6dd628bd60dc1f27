export * from './AuthScreen';
export * from './PagedList';
export * from './ScreenFrame';
export * from './StackScreen';
export * from './TabScreen';
