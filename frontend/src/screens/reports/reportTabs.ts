import { KnowledgeTab } from './knowledge/KnowledgeTab';
import { PerformanceTab } from './performance/PerformanceTab';
import { StrategyTab } from './strategy/StrategyTab';
import { TopicsTab } from './topics/TopicsTab';

/** In display order. `value` is the route's `tab` parameter. */
export const REPORT_TABS = [
  { value: 'performance', label: 'Performance', Content: PerformanceTab },
  { value: 'topics', label: 'Topics', Content: TopicsTab },
  { value: 'strategy', label: 'Strategy', Content: StrategyTab },
  { value: 'knowledge', label: 'Knowledge', Content: KnowledgeTab },
] as const;
