/** Something that the operator must put right. The command line prints its message alone, without a stack. */
export class StartupError extends Error {}
