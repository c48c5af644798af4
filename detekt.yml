# Overrides of detekt's default configuration.

complexity:
  CyclomaticComplexMethod:
    # A `when` whose branches are single expressions is a lookup table.
    ignoreSimpleWhenEntries: true
    ignoreNestingFunctions: true
  LargeClass:
    excludes: ['**/src/test/**']
  LongParameterList:
    functionThreshold: 7
    # Constructors receive their collaborators; there is no injection framework.
    constructorThreshold: 11
    ignoreDefaultParameters: true
  TooManyFunctions:
    thresholdInFiles: 21
    thresholdInClasses: 21
    thresholdInInterfaces: 21
    thresholdInObjects: 21
    ignoreOverridden: true

style:
  # Drawing code states its dimensions as dp literals.
  MagicNumber:
    active: false
  # ktlint enforces the limit in .editorconfig.
  MaxLineLength:
    active: false
  LoopWithTooManyJumpStatements:
    maxJumpCount: 3
  ReturnCount:
    max: 4
    excludeGuardClauses: true
