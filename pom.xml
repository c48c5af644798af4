<?xml version="1.0" encoding="UTF-8"?>
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>

  <groupId>app.functionkeykeyboard</groupId>
  <artifactId>keyboard-parent</artifactId>
  <version>0.1.0</version>
  <packaging>pom</packaging>

  <modules>
    <module>modules/keyboard/core</module>
    <module>dev/keyboard-host</module>
  </modules>

  <properties>
    <project.build.sourceEncoding>UTF-8</project.build.sourceEncoding>
    <kotlin.version>2.4.21</kotlin.version>
    <!-- The core uses only the Java 8 APIs that Android API 26 has. -->
    <jdk.release>1.8</jdk.release>
    <kotlin.compiler.daemon>false</kotlin.compiler.daemon>
    <ktlint.arguments>-XX:TieredStopAtLevel=1 -jar target/linters/ktlint-cli-all.jar --relative modules dev</ktlint.arguments>
  </properties>

  <dependencies>
    <dependency>
      <groupId>org.jetbrains.kotlin</groupId>
      <artifactId>kotlin-stdlib</artifactId>
      <version>${kotlin.version}</version>
    </dependency>
    <dependency>
      <groupId>org.jetbrains.kotlinx</groupId>
      <artifactId>kotlinx-serialization-json-jvm</artifactId>
      <version>1.8.1</version>
    </dependency>
    <dependency>
      <groupId>org.jetbrains.kotlin</groupId>
      <artifactId>kotlin-test-junit5</artifactId>
      <version>${kotlin.version}</version>
      <scope>test</scope>
    </dependency>
    <dependency>
      <groupId>org.junit.jupiter</groupId>
      <artifactId>junit-jupiter</artifactId>
      <scope>test</scope>
    </dependency>
  </dependencies>

  <dependencyManagement>
    <dependencies>
      <dependency>
        <groupId>org.junit</groupId>
        <artifactId>junit-bom</artifactId>
        <version>5.14.5</version>
        <type>pom</type>
        <scope>import</scope>
      </dependency>
    </dependencies>
  </dependencyManagement>

  <build>
    <finalName>${project.artifactId}</finalName>
    <sourceDirectory>src/main/kotlin</sourceDirectory>

    <pluginManagement>
      <plugins>
        <plugin>
          <groupId>org.jetbrains.kotlin</groupId>
          <artifactId>kotlin-maven-plugin</artifactId>
          <version>${kotlin.version}</version>
          <configuration>
            <!-- Expo SDK 57 builds the core with Kotlin 2.1. -->
            <languageVersion>2.1</languageVersion>
            <apiVersion>2.1</apiVersion>
            <jvmTarget>${jdk.release}</jvmTarget>
            <args>
              <arg>-Werror</arg>
              <arg>-Xsuppress-version-warnings</arg>
              <arg>-Xjdk-release=${jdk.release}</arg>
              <!-- An Android build compiles each lambda to a class. The JVM default generates them at first use. -->
              <arg>-Xlambdas=class</arg>
              <arg>-Xsam-conversions=class</arg>
            </args>
            <compilerPlugins>
              <plugin>kotlinx-serialization</plugin>
            </compilerPlugins>
          </configuration>
          <dependencies>
            <dependency>
              <groupId>org.jetbrains.kotlin</groupId>
              <artifactId>kotlin-maven-serialization</artifactId>
              <version>${kotlin.version}</version>
            </dependency>
          </dependencies>
        </plugin>
        <plugin>
          <artifactId>maven-compiler-plugin</artifactId>
          <version>3.14.1</version>
        </plugin>
        <plugin>
          <artifactId>maven-dependency-plugin</artifactId>
          <version>3.8.1</version>
        </plugin>
        <plugin>
          <artifactId>maven-jar-plugin</artifactId>
          <version>3.4.2</version>
          <configuration>
            <archive>
              <compress>false</compress>
            </archive>
          </configuration>
        </plugin>
        <plugin>
          <artifactId>maven-resources-plugin</artifactId>
          <version>3.3.1</version>
        </plugin>
        <plugin>
          <artifactId>maven-surefire-plugin</artifactId>
          <version>3.5.6</version>
          <configuration>
            <!-- Tests and the host resolve modules/keyboard/assets from the repository root. -->
            <workingDirectory>${maven.multiModuleProjectDirectory}</workingDirectory>
            <argLine>-Dfile.encoding=UTF-8</argLine>
          </configuration>
        </plugin>
      </plugins>
    </pluginManagement>

    <!-- Each linter embeds its own Kotlin compiler version, so each runs from its self-contained jar. -->
    <plugins>
      <plugin>
        <artifactId>maven-dependency-plugin</artifactId>
        <inherited>false</inherited>
        <executions>
          <execution>
            <id>linters</id>
            <configuration>
              <artifactItems>
                <artifactItem>
                  <groupId>com.pinterest.ktlint</groupId>
                  <artifactId>ktlint-cli</artifactId>
                  <version>1.8.0</version>
                  <classifier>all</classifier>
                </artifactItem>
                <artifactItem>
                  <groupId>io.gitlab.arturbosch.detekt</groupId>
                  <artifactId>detekt-cli</artifactId>
                  <version>1.23.8</version>
                  <classifier>all</classifier>
                </artifactItem>
              </artifactItems>
              <outputDirectory>target/linters</outputDirectory>
              <stripVersion>true</stripVersion>
            </configuration>
          </execution>
        </executions>
      </plugin>
      <plugin>
        <groupId>org.codehaus.mojo</groupId>
        <artifactId>exec-maven-plugin</artifactId>
        <version>3.6.4</version>
        <inherited>false</inherited>
        <configuration>
          <executable>java</executable>
        </configuration>
        <executions>
          <execution>
            <id>ktlint</id>
            <configuration>
              <commandlineArgs>${ktlint.arguments}</commandlineArgs>
            </configuration>
          </execution>
          <execution>
            <id>ktlint-format</id>
            <configuration>
              <commandlineArgs>${ktlint.arguments} --format</commandlineArgs>
            </configuration>
          </execution>
          <execution>
            <id>detekt</id>
            <configuration>
              <commandlineArgs>-XX:TieredStopAtLevel=1 -jar target/linters/detekt-cli-all.jar --build-upon-default-config --config detekt.yml --input modules,dev</commandlineArgs>
            </configuration>
          </execution>
        </executions>
      </plugin>
    </plugins>
  </build>
</project>
