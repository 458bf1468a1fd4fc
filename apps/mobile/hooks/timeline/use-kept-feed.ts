export { useKeptLists as useKeptFeed } from '../use-kept-lists';
