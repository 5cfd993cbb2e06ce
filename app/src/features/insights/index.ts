export { ChartBar } from './chart-bar';
export { Insights } from './insights-screen';
