import { useGetHomeQuery } from '../../data/api/plan';
import { useGetTestEligibilityQuery } from '../../data/api/training';

const TEST_PROMPT_KINDS = ['firstTest', 'retest'];

/** Keeps the eligibility cached while a test is due, so that it can start without a connection. */
export function TestEligibilityPrefetch() {
  const { data: home } = useGetHomeQuery();
  const isTestDue =
    home?.state === 'noPlan' ||
    home?.nextSession?.type === 'test' ||
    home?.prompts.some(prompt => TEST_PROMPT_KINDS.includes(prompt.kind));
  useGetTestEligibilityQuery(undefined, { skip: !isTestDue });
  return null;
}
